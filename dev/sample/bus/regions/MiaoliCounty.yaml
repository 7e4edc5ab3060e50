operators:
  67:
    name: 金牌客運 | Champion Bus Co., Ltd.

routes:
  - id: 0737
    name: 101
    operators: [67]
    trips: { weekdays: 06:10-21:10/30, weekends: 06:40-20:40/60 }
    patterns:
      - id: 0737A1
        direction: 0
        name: 101A
        stops: |
          竹南科學園區 國家衛生研究院 24.7066,120.9177 24.703,120.9184 建國路口 頭份國中
          24.689,120.8994 頭份運動公園 苗北藝文中心 24.6864,120.8855 竹南火車站(東站)
          24.685,120.885 尖山米粉街口 24.657,120.872 德照橋 談文 育達科大 24.642,120.829
          高鐵苗栗站
      - id: 0737A2
        direction: 1
        name: 101A
        stops: |
          高鐵苗栗站 24.642,120.829 育達科大 談文 德照橋 24.657,120.872 尖山米粉街口
          24.685,120.886 竹南火車站(東站) 24.6864,120.8856 苗北藝文中心 頭份運動公園
          24.6889,120.8994 頭份國中 建國路口 24.7032,120.9189 24.7067,120.9179 國家衛生研究院
          竹南科學園區

places: |
  24.70719,120.92265 竹南科學園區 Jhunan Science Park
  24.70707,120.91518 國家衛生研究院 National Health Research
  24.69587,120.90904 建國路口 Jianguo Road Intersection
  24.69091,120.90221 頭份國中 Toufen Junior High School
  24.68937,120.89300 頭份運動公園 Toufen Sports Park
  24.69058,120.88611 苗北藝文中心 Northern Miaoli Art Center
  24.68614,120.88189 竹南火車站(東站) TRA Zhunan Station (East)
  24.66395,120.87966 尖山米粉街口 Jianshan Mifen Blocks
  24.65702,120.86396 德照橋 Dezhao bridge
  24.65413,120.85283 談文 Tanwen
  24.64720,120.84516 育達科大 Yu Da University of Science and Technology
  24.60558,120.82450 高鐵苗栗站 THSR Miaoli Station
