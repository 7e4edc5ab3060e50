operators:
  16179:
    name: 三重客運
    phone: 0800-090-607
    url: http://www.sanchung-bus.com.tw
  16224:
    name: 國光客運
    phone: 0800-010-138
    url: http://www.kingbus.com.tw

routes:
  - id: 17360
    name: 藍1 | BL1
    from: 蘆洲 | Luzhou
    to: 臺北車站 | Taipei Main Station
    operators: [16179]
    headways: regular
    patterns:
      - id: 158507
        direction: 0
        stops: |
          蘆洲總站 25.0882,121.4666 25.0895,121.4685 民族路口 捷運蘆洲站 捷運蘆洲站
          25.0933,121.4615 長榮路 永平市場 長榮光明路口 長榮中原路口 長榮光華路口 萬全市場
          九芎廟 九芎街口 民生街口 中山一路 溪墘 捷運徐匯中學站 徐匯中學 幸福市場 建和新村
          捷運三和國中站 三和國中 格致中學(三和路) 厚德派出所 德林寺(三和路) 龍門路口 三安里
          長壽西街口 長元西街口 正義重新路口 25.0623,121.4978 天台廣場 大同路口 25.0612,121.4925
          中正南路 重安街口(中正南路) 臺北車站(忠孝)
      - id: 158507
        direction: 1
        stops: |
          臺北車站(青島) 25.0445,121.5194 25.0457,121.5198 臺北車站(忠孝)~2 重安街口(中正南路)
          中正南路 25.0609,121.4932 大同路口 25.0622,121.4979 正義重新路口 長元西街口 長壽西街口
          三安里 龍門路口 德林寺(三和路) 厚德派出所 格致中學(三和路) 三和國中 捷運三和國中站
          建和新村 幸福市場 捷運徐匯中學站 民和公寓 溪墘 中山一路 民生街口 25.0792,121.4694
          永安里 九芎街口 九芎廟 萬全市場 長榮光華路口 長榮中原路口 長榮光明路口 永平市場 長榮路
          25.0932,121.4614 捷運蘆洲站~2 中正光榮路口

  - id: 16845
    name: 578
    from: 大科一路 | Dake 1st Rd.
    to: 臺北車站 | Taipei Main Sta.
    operators: [16224]
    trips: { daily: 06:00-22:00/20 }
    patterns:
      - id: 157972
        direction: 0
        stops: |
          黎明公園 山腳溪橋 泰山國中 憲訓中心 泰山國小 泰山分駐所 福泰里 泰林仁德路口
          泰山戶政事務所 25.061,121.487 聯合醫院中興院區 臺北車站(鄭州)
      - id: 157972
        direction: 1
        stops: |
          臺北車站(忠孝)~2 25.061,121.487 同興公園 泰山公有市場一 25.0574,121.4356 福泰里
          泰山分駐所 泰山國小 憲訓中心 泰山國中 山腳溪橋 黎明公園

places: |
  25.08906,121.46580 蘆洲總站 Luzhou Bus Terminal
  25.09006,121.46779 民族路口 Minzu Rd. Entrance
  25.09137,121.46432 捷運蘆洲站 MRT Luzhou Sta.
  25.09232,121.46048 長榮路 Changrong Rd.
  25.09022,121.45957 永平市場 Yongping Market
  25.08678,121.45990 長榮光明路口 Changrong & Guangming Intersection
  25.08439,121.46141 長榮中原路口 Changrong & Zhongyuan Rd.
  25.08255,121.46333 長榮光華路口 Changrong & Guanghua Intersection
  25.08105,121.46491 萬全市場 Wanquan Market
  25.07911,121.46657 九芎廟 Jiuqiong Temple
  25.07856,121.46852 九芎街口 Jiuqiong St. Intersection
  25.07954,121.47187 民生街口 Minsheng St. Entrance
  25.08073,121.47355 中山一路 Zhongshan 1st. Rd.
  25.08156,121.47673 溪墘 XiQian
  25.08054,121.47983 捷運徐匯中學站 MRT St. Ignatius High School
  25.07965,121.48132 徐匯中學 St. Ignatius High School
  25.07873,121.48296 幸福市場 Xingfu Market
  25.07796,121.48447 建和新村 Jianhe New Village
  25.07690,121.48613 捷運三和國中站 MRT Sanhe Juior High School Sta.
  25.07594,121.48798 三和國中 Sanhe Junior High School
  25.07418,121.49106 格致中學(三和路) Ger-Jyh Senior High School(Sanhe Rd.)
  25.07321,121.49271 厚德派出所 Houde Police Station
  25.07206,121.49436 德林寺(三和路) Delin Temple(Sanhe Rd.)
  25.07023,121.49511 龍門路口 Longmen Rd. Entrance
  25.06882,121.49596 三安里 Sanan Village
  25.06705,121.49646 長壽西街口 Changshou W. St. Entrance
  25.06552,121.49694 長元西街口 Changyuan W.St. Entrance
  25.06322,121.49755 正義重新路口 Zhengyi&Chongxin Intersection
  25.06193,121.49678 天台廣場 Tiantai Square
  25.06145,121.49459 大同路口 Datong Rd. Entrance
  25.05945,121.49410 中正南路 Zhongzheng S. Rd.
  25.05700,121.49405 重安街口(中正南路) Chongan. St. Entrance(Zhongzheng S. Rd.)
  25.04654,121.51598 臺北車站(忠孝) Taipei Main Sta. (Zhongxiao)
  25.04484,121.51770 臺北車站(青島) Taipei Main Sta. (Qingdao)
  25.04729,121.51402 臺北車站(忠孝)~2 Taipei Main Sta. (Zhongxiao)
  25.08109,121.47912 民和公寓 Minhe Apartment
  25.07784,121.46895 永安里 Yongan Village
  25.09151,121.46323 捷運蘆洲站~2 MRT Luzhou Sta.
  25.09018,121.46493 中正光榮路口 Zhongzheng & Guangrong intersection
  25.06313,121.42007 黎明公園 Liming Park
  25.06366,121.42283 山腳溪橋 Shanjiao Bridge
  25.06413,121.42620 泰山國中 Taishan Jr. High School
  25.06373,121.42858 憲訓中心 Military Police Training Center
  25.06223,121.43190 泰山國小 Taishan Elementary School
  25.06094,121.43347 泰山分駐所 Taishan Precinct
  25.05884,121.43479 福泰里 Futai Village
  25.05713,121.43571 泰林仁德路口 Tailin & Rende Rd. Intersection
  25.05594,121.43388 泰山戶政事務所 Taishan Township Household Registration Office
  25.05025,121.50928 聯合醫院中興院區 TCUH Zhongxin Branch
  25.04866,121.51742 臺北車站(鄭州) Taipei Main Sta. (Zhengzhou)
  25.05580,121.43204 同興公園 Tongxing Park
  25.05643,121.43343 泰山公有市場一 Taishan Public Market 1
