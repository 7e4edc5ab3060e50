operators:
  109:
    name: 基隆市公車處

routes:
  - id: 0526
    name: 307
    from: 基隆火車站(南站) | Keelung Railway Station S.
    to: 基隆火車站(南站) | Keelung Railway Station S.
    operators: [109]
    trips: { daily: 06:00-22:00/30 }
    patterns:
      - id: 052601
        direction: 0
        stops: |
          基隆火車站(南站) 孝二路 25.1301,121.7359 中山派出所(舊四分局) 西定郵局(定國橋)
          聖心高中 西定市場 花園新城 烏橋頭 復興郵局 復興路中和路口 大竿林(一) 大竿林(二)
          喜市(中和路85巷16號) 中和國小 麗景山莊 代天宮 大慶大城社區 中和路168巷7弄19號 和慶里
          中和路164巷5號 中和路164巷20號 麗景山莊 中和國小 大竿林(一) 復興路中和路口 復興郵局
          西康里 烏橋頭 花園新城 西定市場 聖心高中 西定郵局(定國橋) 中山派出所(舊四分局)
          25.1302,121.7358 仁五路(東和大樓) 仁二路(二信循環站) 基隆火車站(南站)

  - id: 0472
    name: T99
    from: 基隆轉運站 | Keelung Transit Station
    to: 八斗子車站 | Badouzi Railway Station
    operators: [109]
    trips: { weekdays: 06:10-21:10/30, weekends: 06:40-20:40/60 }
    patterns:
      - id: 047201
        direction: 0
        stops: |
          基隆轉運站 25.137,121.741 25.145,121.739 25.15,121.744 仙洞巖佛手洞 25.142,121.747
          25.145,121.74 25.143,121.738 25.137,121.741 25.132,121.738 廟口夜市(二信循環站仁二路)
          25.136,121.747 基隆要塞司令部 25.1469,121.7705 25.1507,121.7723
          正濱漁港(和平橋頭原民會館) 和平島 和平島地質公園入口 25.155,121.765 25.157,121.773
          八斗子漁港(碧砂泊區漁貨直銷中心) 25.1396,121.7931 海洋科技博物館(潮境公園碧水巷)
          25.1397,121.802 八斗子車站
      - id: 047202
        direction: 1
        stops: |
          八斗子車站 25.1396,121.8021 海洋科技博物館(潮境公園碧水巷) 25.1396,121.7931
          八斗子漁港(碧砂泊區漁貨直銷中心) 25.157,121.773 和平島 和平島地質公園入口
          25.1549,121.7646 正濱漁港(和平橋頭原民會館) 25.1507,121.7723 25.1468,121.7704
          基隆要塞司令部 25.137,121.748 廟口夜市(二信循環站仁二路) 25.132,121.739 25.137,121.741
          25.145,121.739 25.15,121.744 仙洞巖佛手洞 25.142,121.747 25.145,121.739 25.137,121.741
          基隆轉運站

places: |
  25.13128,121.73867 基隆火車站(南站) Keelung Railway Station S.
  25.12945,121.74007 孝二路 Xiao 2nd Rd.
  25.13255,121.73538 中山派出所(舊四分局) Zhongshan Police Office
  25.13409,121.73483 西定郵局(定國橋) Xiding Post Office (Dingguo Bridge)
  25.13554,121.73345 聖心高中 Sacred Heart High School
  25.13730,121.73201 西定市場 Xiding Market
  25.13924,121.72941 花園新城 Huayuanxincheng
  25.14068,121.72785 烏橋頭 Wuqiaotou
  25.14185,121.72670 復興郵局 Keelung Fuxing Rd. Post Office
  25.14308,121.72614 復興路中和路口 復興路中和路口
  25.14412,121.72351 大竿林(一) Daganlin
  25.14485,121.72228 大竿林(二) Daganlin(二)
  25.14850,121.72117 喜市(中和路85巷16號) Xi Market (No.16 Ln. 85 Zhonghe Rd.)
  25.14682,121.72078 中和國小 Zhonghe Elementary School
  25.14743,121.71979 麗景山莊 Lijingshanzhuang
  25.14890,121.71957 代天宮 Daitian Temple
  25.14973,121.71813 大慶大城社區 Daqingdacheng Community
  25.15001,121.71599 中和路168巷7弄19號 No.19 Aly. 7 Ln. 168 Zhonghe Rd.
  25.15065,121.71437 和慶里 Heqing Village
  25.14963,121.71514 中和路164巷5號 No.5 Ln. 164 Zhonghe Rd.
  25.14853,121.71762 中和路164巷20號 No.20 Ln. 164 Zhonghe Rd.
  25.14120,121.72708 西康里 Xikang Village
  25.12742,121.74067 仁五路(東和大樓) Ren 5th Rd.
  25.12977,121.74313 仁二路(二信循環站) Ren 2nd Rd. (Erxin Loop Station )
  25.13304,121.73904 基隆轉運站 Keelung Transit Station
  25.14540,121.74811 仙洞巖佛手洞 Xiandongyan
  25.12986,121.74309 廟口夜市(二信循環站仁二路) Erxin Loop Station
  25.14129,121.76165 基隆要塞司令部 Keelung Fort Command
  25.15312,121.76962 正濱漁港(和平橋頭原民會館) Keelung City Indigenous Cultural Hall
  25.15642,121.76482 和平島 Heping Island
  25.16065,121.76350 和平島地質公園入口 Heping Island Park Entrance
  25.14432,121.78611 八斗子漁港(碧砂泊區漁貨直銷中心) Badouzi Fish Harbor
  25.14004,121.79945 海洋科技博物館(潮境公園碧水巷) National Museum Of Marine Science &amp; Technology (Chaojing Park)
  25.13662,121.80198 八斗子車站 Badouzi Railway Station
